/** Hands content to another app. Each method resolves `false` if no app can handle it. */
export interface Composer {
  composeSms(phone: string): Promise<boolean>;
  composeEmail(address: string): Promise<boolean>;
  /** Opens the share sheet with plain text, and resolves when our activity resumes. */
  shareText(title: string, text: string): Promise<boolean>;
}
