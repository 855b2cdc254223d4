import { ScreenTitle } from './ScreenTitle';
import { SideHeader } from './SideHeader';

/** A screen's title in landscape. */
export function SideTitle({ title }: { title: string }) {
  return (
    <SideHeader>
      <ScreenTitle title={title} />
    </SideHeader>
  );
}
