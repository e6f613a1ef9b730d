const url = new URL(window.location.href);

/** The `sample` and `language` query parameters with which the page was opened. */
export const sampleParameters = {
  sample: url.searchParams.get('sample'),
  language: url.searchParams.get('language'),
};

// They are removed from the address, so that a reload keeps what was entered.
url.searchParams.delete('sample');
url.searchParams.delete('language');
window.history.replaceState(null, '', url);
