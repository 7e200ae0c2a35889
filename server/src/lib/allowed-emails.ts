/** `allowedEmails` holds lowercase addresses and domains. Without it, every `email` is allowed. */
export function isEmailAllowed(allowedEmails: string[] | undefined, email: string): boolean {
  return allowedEmails?.some((entry) => email === entry || email.endsWith(`@${entry}`)) ?? true;
}
