import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import '@/i18n';

import { Notice } from './Notice';
import { TextField } from './TextField';

describe('the screen reader', () => {
  beforeEach(() => jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear());

  it("announces a field's error", async () => {
    await render(<TextField label="Pages" error="Enter a number" />);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a number');
  });

  it('announces a negative notice', async () => {
    await render(<Notice tone="negative" message="Not saved" />);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Not saved');
  });

  it('does not announce other notices', async () => {
    await render(<Notice message="Stays on this phone" />);
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });
});
