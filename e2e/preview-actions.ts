import { FAKE_SIGN_IN_CODE } from '../dev/fakes/cloud/fake-account-service';
import type { PreviewPage } from './preview-page';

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
