import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { renderComponent } from '../../../test/support/render_app';
import { FieldError } from './field_frame';

test('announces an error on iOS only, where live regions do not exist', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');

  await renderComponent(<FieldError message="Required" />);
  await screen.findByRole('alert');

  const expectedMessages = Platform.OS === 'ios' ? ['Required'] : [];
  expect(announce.mock.calls.map(([message]) => message)).toEqual(expectedMessages);
});
