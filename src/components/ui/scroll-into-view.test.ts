import { scrollIntoView } from './scroll-into-view';

function createElement(bottom) {
  return { getBoundingClientRect: () => ({ bottom }), scrollTop: 100, scrollTo: jest.fn() };
}

describe('scrollIntoView', () => {
  it('scrolls by the hidden height and a margin', () => {
    const scrollView = createElement(400);
    scrollIntoView(scrollView, createElement(450));
    expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 158 });
  });

  it('does not scroll to a visible element', () => {
    const scrollView = createElement(400);
    scrollIntoView(scrollView, createElement(400));
    expect(scrollView.scrollTo).not.toHaveBeenCalled();
  });
});
