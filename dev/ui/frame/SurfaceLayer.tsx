import { useRef, type MouseEvent } from 'react';
import type { Surface } from '../../phone/Surface';
import { SurfaceView } from '../surfaces/SurfaceView';

export function SurfaceLayer({ surface, isCovered }: { surface: Surface; isCovered: boolean }) {
  const hasPointerDownRef = useRef(false);

  function recordPointerDown(): void {
    hasPointerDownRef.current = true;
  }

  /** A browser sends a touch's click to whatever its release opened. Key clicks have no `detail`. */
  function blockOpeningClick(event: MouseEvent): void {
    if (event.detail > 0 && !hasPointerDownRef.current) {
      event.preventDefault();
      event.stopPropagation();
    }
  }

  return (
    <div
      className="display-layer"
      inert={isCovered}
      onPointerDownCapture={recordPointerDown}
      onClickCapture={blockOpeningClick}
    >
      <SurfaceView surface={surface} />
    </div>
  );
}
