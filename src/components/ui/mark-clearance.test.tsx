import { render, screen } from '@testing-library/react-native';

import { Text } from './Text';

async function renderText(text, style) {
  await render(<Text style={[{ fontSize: 20 }, style]}>{text}</Text>);
  return screen.getByText(text);
}

describe('the clearance for Arabic marks', () => {
  it('is absent without marks', async () => {
    expect(await renderText('الفجر')).not.toHaveStyle({ paddingTop: 6 });
  });

  it('is padding that margins cancel', async () => {
    const expectedStyle = { paddingTop: 6, marginTop: -6, paddingBottom: 6, marginBottom: -6 };
    expect(await renderText('أُضيف')).toHaveStyle(expectedStyle);
  });

  it('is higher for a pause mark', async () => {
    expect(await renderText('بَ\u06da')).toHaveStyle({ paddingTop: 12, marginTop: -12 });
  });

  it("adds to the text's own spacing", async () => {
    const text = await renderText('أُضيف', { paddingVertical: 14, marginTop: 16 });
    expect(text).toHaveStyle({ paddingTop: 20, marginTop: 10 });
  });
});
