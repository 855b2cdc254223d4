import type { SurfaceOf } from '../../phone/Surface';
import { Button } from '../controls/Button';
import { Glyph } from '../controls/Glyph';
import { usePhone } from '../usePhone';
import { DownloadLink } from './DownloadLink';
import { SystemScreen } from './SystemScreen';

export function ComposerScreen({ channel, to }: SurfaceOf<'composer'>) {
  const isSms = channel === 'sms';
  return (
    <SystemScreen title={isSms ? 'New message' : 'New email'}>
      <p className="list-item">
        <Glyph name={isSms ? 'message-text' : 'email'} />
        To: {to}
      </p>
      <p className="centered secondary-text">
        The phone’s own {isSms ? 'messaging' : 'email'} app takes over from here.
      </p>
    </SystemScreen>
  );
}

export function ShareSheet({ title, text }: SurfaceOf<'share'>) {
  const { answerPrompt } = usePhone();
  return (
    <div className="scrim">
      <section className="share-sheet system-theme stack" role="dialog" aria-label="Share">
        <h2>Share “{title}”</h2>
        <p className="shared-text" tabIndex={0}>
          {text}
        </p>
        <DownloadLink fileName={`${title}.txt`} text={text} />
        <Button variant="primary" label="Done" onClick={() => answerPrompt('share', null)} />
      </section>
    </div>
  );
}
