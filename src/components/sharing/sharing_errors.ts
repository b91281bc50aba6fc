import { describeError } from '@/api/error_messages';
import { showErrorToast } from '@/components/ui/toast';

const SHARING_MESSAGES = {
  already_invited: 'This address already has an invitation.',
  already_member: 'This person is already a member.',
  rate_limited: 'You have reached today’s limit. Try again tomorrow.',
};

export function describeSharingError(error: unknown): string {
  return describeError(error, SHARING_MESSAGES);
}

export function showSharingError(error: unknown): void {
  showErrorToast(describeSharingError(error));
}
