import { ScrollView, View } from 'react-native';
import { en } from '../../src/i18n/en';
import { matchTitle } from '../support/accessibleNames';
import { renderSettings } from '../support/renderApp';
import { fillFields } from '../support/screenQueries';

const LOCATION_SETTINGS = matchTitle(en.settings.location.title);

const INVALID_FORMS = [
  { name: 'contact', path: [/^People/, 'Add'], submitLabel: 'Save', error: 'Enter a name.' },
  {
    name: 'medical',
    path: [en.medical.editor.title],
    input: { 'Date of birth': 'soon' },
    submitLabel: 'Save',
    error: en.medical.editor.dateErrors.unreadable,
  },
  {
    name: 'keyword',
    path: [LOCATION_SETTINGS, /^Trusted people/, /^Keyword/],
    input: { 'Word to text': '' },
    submitLabel: 'Save',
    error: en.location.keyword.errors.empty,
  },
  {
    name: 'schedule',
    path: [LOCATION_SETTINGS, /^Schedules/, 'Add'],
    submitLabel: 'Save',
    error: en.location.recipients.required,
  },
  {
    name: 'SOS number',
    path: [en.settings.sos.detail, en.sos.settings.addPerson],
    submitLabel: 'Add',
    error: en.common.phoneErrors.empty,
  },
];

describe.each(INVALID_FORMS)('the $name form', ({ path, input = {}, submitLabel, error }) => {
  test('scrolls to and announces an unchanged error on every submit', async () => {
    const phone = await renderSettings({}, ...path);
    fillFields(input);
    View.prototype.measureLayout.mockImplementation((_ancestor, onSuccess) => onSuccess(0, 500));
    ScrollView.prototype.scrollTo.mockClear();

    await phone.tapButtons(submitLabel, submitLabel);

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledTimes(2);
    expect(phone.getAnnouncements().filter(text => text === error)).toHaveLength(2);
  });
});
