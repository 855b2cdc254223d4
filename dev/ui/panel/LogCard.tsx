import type { LogEntry } from '../../phone/History';
import { Glyph, type GlyphName } from '../controls/Glyph';
import { useContactLookup } from '../useContactLookup';
import { usePhoneState } from '../usePhone';
import { useTimeFormatter } from '../usePhoneTime';
import { Card } from './Card';

const MAX_VISIBLE_ENTRIES = 100;

const KIND_DESCRIPTIONS: Record<LogEntry['kind'], { icon: GlyphName; prefix: string }> = {
  text: { icon: 'message-text', prefix: 'Text to' },
  call: { icon: 'phone', prefix: 'Call to' },
  dialer: { icon: 'dialpad', prefix: 'Dialer for' },
  composer: { icon: 'pencil', prefix: 'Composer for' },
  launch: { icon: 'open-in-app', prefix: 'Launch of' },
};

export function LogCard() {
  const { log } = usePhoneState(state => state.history);
  const lookUpContact = useContactLookup();
  const formatTime = useTimeFormatter('seconds');
  const newestEntries = log.slice(-MAX_VISIBLE_ENTRIES).reverse();

  return (
    <Card title="Log">
      {log.length === 0 ? (
        <p className="secondary-text">
          Texts, calls and opened apps are listed here, newest first.
        </p>
      ) : (
        <ol className="row-list" tabIndex={0}>
          {newestEntries.map(({ at, kind, to, outcome }, index) => (
            <li key={log.length - index}>
              <Glyph name={KIND_DESCRIPTIONS[kind].icon} />
              <span className="expanded">
                {KIND_DESCRIPTIONS[kind].prefix} {lookUpContact(to).name}
              </span>
              <span className="secondary-text" data-outcome={outcome}>
                {outcome}
              </span>
              <span className="secondary-text">{formatTime(at)}</span>
            </li>
          ))}
        </ol>
      )}
    </Card>
  );
}
