import { MAX_MEDICAL_NOTES_LENGTH } from '../../src/constants/limits';

const NOTES_SENTENCE = 'Hörgerät links 🦻, 左耳は難聴です, يتحدث العربية.';

export const FORTY_MEDICATIONS = Array.from({ length: 40 }, (_, index) => ({
  id: `medication-${index}`,
  name: `Lévothyroxine no. ${index + 1} 💊`,
  dose: `${index + 1}00 µg`,
  frequency: `Every ${index + 2} hours`,
}));

export const MULTILINGUAL_RECORD = {
  fullName: 'Zoë Ñúñez-Łukasiewicz 李娜 محمد 👩‍🦳',
  notes:
    Array.from(NOTES_SENTENCE.repeat(40))
      .slice(0, MAX_MEDICAL_NOTES_LENGTH - 1)
      .join('') + '!',
};
