import {TEST_LOGINS} from './testLogins.js';

const STYLES = `
  body { font: 15px system-ui, sans-serif; margin: 0 auto; max-width: 390px; padding: 24px 16px; background: #f4f5f7; color: #101828 }
  h1 { font-size: 24px; margin: 0 0 4px }
  p, small { color: #475467 }
  button, input { box-sizing: border-box; width: 100%; min-height: 48px; margin-top: 8px; padding: 10px 16px; font: inherit;
    border: 1px solid #d0d5dd; border-radius: 12px; background: #fff; text-align: left }
  small, label { display: block }
  label { margin-top: 24px }
  .primary { background: #4f46e5; border: 0; color: #fff; text-align: center }`;

/** The stand-in provider's page: a button for each test login, and a field for any other address. */
export function renderSignInPage() {
  const buttons = Object.values(TEST_LOGINS).map(
    login =>
      `<button name="login" value="${login.subject}">${login.name}<small>${login.label}</small></button>`,
  );
  return `<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <title>Development sign-in</title>
      <style>${STYLES}</style>
      <h1>Development sign-in</h1>
      <p>Choose a test login. No password is asked.</p>
      <form method="post">${buttons.join('')}</form>
      <form method="post">
        <label>Another e-mail address <input type="email" name="login" required></label>
        <button class="primary">Continue</button>
      </form>
    </html>`;
}
