import { createMailtoUrl } from './createMailtoUrl';

describe('createMailtoUrl', () => {
  it('encodes the subject and the body, with CRLF line breaks', () => {
    expect(createMailtoUrl({ to: 'pm@example.com', subject: 'INV 1', body: '£5\nThanks' })).toBe(
      'mailto:pm@example.com?subject=INV%201&body=%C2%A35%0D%0AThanks',
    );
  });

  it('leaves the recipient empty when there is none', () => {
    expect(createMailtoUrl({ to: null, subject: 'a', body: 'b' })).toBe('mailto:?subject=a&body=b');
  });

  it('keeps header syntax in the subject as text on one line', () => {
    const url = new URL(createMailtoUrl({ to: null, subject: 'A&bcc=x@example.com\r\nCc: y', body: '' }));

    expect(Object.fromEntries(url.searchParams)).toEqual({ subject: 'A&bcc=x@example.com Cc: y', body: '' });
  });
});
