interface ClickEvent {
  nativeEvent?: { pointerType?: string };
}

/** `View` props for TalkBack, switch access and keyboards, whose click has no `pointerType`. */
export function createAccessibilityClickProps(onActivate: () => void) {
  return {
    onClick({ nativeEvent }: ClickEvent): void {
      if (!nativeEvent?.pointerType) {
        onActivate();
      }
    },
  };
}
