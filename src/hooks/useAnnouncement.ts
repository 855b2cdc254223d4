import { useEffect } from 'react';
import { useServices } from './useServices';

/** Announces `text` to the screen reader when it appears or changes. */
export function useAnnouncement(text: string | null | undefined): void {
  const { feedback } = useServices().device;
  useEffect(() => {
    if (text) {
      feedback.announceForAccessibility(text);
    }
  }, [feedback, text]);
}
