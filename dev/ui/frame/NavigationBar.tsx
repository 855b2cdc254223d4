import { Button } from '../controls/Button';
import { usePhone, useSystem } from '../usePhone';

export function NavigationBar() {
  const phone = usePhone();
  const { surfaces } = useSystem();
  return (
    <div className="navigation-bar">
      <Button variant="icon" icon="triangle-outline" label="Back key" onClick={phone.pressBack} />
      <Button variant="icon" icon="circle-outline" label="Home key" onClick={phone.pressHome} />
      <Button
        variant="icon"
        icon="square-outline"
        label="Recents key"
        onClick={() => surfaces.showSurface({ kind: 'recents' })}
      />
    </div>
  );
}
