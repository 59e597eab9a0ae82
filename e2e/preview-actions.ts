import { FAKE_SIGN_IN_CODE } from '../dev/fakes/cloud/fake-account-service';
import type { PreviewPage } from './preview-page';

/** Completes the first run of a regular shop in state 23, whose owner's PIN is 1234. */
export async function setUpShop(app: PreviewPage, shopName: string, upiId = '') {
  await app.pressControl('Set up my shop');
  await app.fillFields({ 'Shop name': shopName, 'GSTIN (optional)': '23ABCPT1234K1ZT', 'UPI ID (optional)': upiId });
  await app.pressControl('Next: choose a PIN');
  await app.fillFields({ 'Your name': 'Ramesh', 'PIN (4 to 6 digits)': '1234', 'Repeat the PIN': '1234' });
  await app.pressControl('Next: recovery code');
  await app.pressControl('I have written it down');
}

export const toggleCondition = (app: PreviewPage, name: string) =>
  app.withDevPanel(() => app.pressControl(name, 'checkbox'));

/** Makes the preview's SQLite answer the next statement that contains `sql` with `error`, after a delay. */
export async function failNextStatement(app: PreviewPage, sql: string, error: string) {
  await app.page.evaluate(
    (fault) => {
      const { postMessage } = Worker.prototype;
      Worker.prototype.postMessage = function (message, ports) {
        if (!String(message.parameters[1]).includes(fault.sql)) return postMessage.call(this, message, ports);
        Worker.prototype.postMessage = postMessage;
        setTimeout(() => ports[0].postMessage({ error: fault.error }), 2000);
      };
    },
    { sql, error },
  );
}

export async function requestCode(app: PreviewPage) {
  await app.fillFields({ 'Email address': 'tulsi.kirana@example.com' });
  await app.pressControl('Email me a code');
}

export async function enterCode(app: PreviewPage, code = FAKE_SIGN_IN_CODE) {
  await app.fillFields({ 'Code from the email': code });
  await app.pressControl('Sign in');
}

export async function signInByEmail(app: PreviewPage) {
  await requestCode(app);
  await enterCode(app);
}

export async function enterVoucher(app: PreviewPage, code: string) {
  await app.fillFields({ 'Voucher code': code });
  await app.pressControl('Redeem voucher');
}
