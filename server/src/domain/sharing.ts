/** The roles that an administrator can assign. Ownership is not transferable. */
export const ASSIGNABLE_ROLES = ['READ', 'WRITE', 'ADMIN'] as const;
export type AssignableRole = (typeof ASSIGNABLE_ROLES)[number];

export const REPORT_REASONS = ['offensive', 'spam', 'privacy', 'illegal', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  offensive: 'Offensive or abusive',
  spam: 'Spam or a scam',
  privacy: 'Shows private information',
  illegal: 'Illegal or stolen content',
  other: 'Something else',
};

export const MAX_REPORT_COMMENT_LENGTH = 1000;
export const MAX_PASSKEY_NAME_LENGTH = 60;
export const MAX_PASSKEYS_PER_USER = 20;
export const MAX_INVITES_PER_SENDER_PER_DAY = 50;
export const MAX_INVITES_PER_RECIPIENT_PER_DAY = 5;
export const MAX_REPORTS_PER_DAY = 10;
