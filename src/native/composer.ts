import type { Composer } from '../device/Composer';
import NativeComposer from './specs/NativeComposer';

/** Escapes URI delimiters. `+` and `@` stay literal, because some apps do not decode them. */
function encodeRecipient(recipient: string): string {
  return recipient.replace(/[^+@]+/g, encodeURIComponent);
}

export function createComposer(): Composer {
  return {
    composeSms: phone => NativeComposer.openComposer(`smsto:${encodeRecipient(phone)}`),
    composeEmail: address => NativeComposer.openComposer(`mailto:${encodeRecipient(address)}`),
    shareText: (title, text) => NativeComposer.shareText(title, text),
  };
}
