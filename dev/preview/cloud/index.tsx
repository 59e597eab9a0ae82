import { useStore } from 'zustand';
import { FAKE_SIGN_IN_CODE } from '../../fakes/cloud/fake-account-service';
import { FAKE_USED_VOUCHER, FAKE_VOUCHER_DAYS } from '../../fakes/cloud/fake-license-service';
import { FAKE_WEB_API_BEHAVIORS, FAKE_WEB_API_ENDPOINT } from '../../fakes/cloud/fake-web-api';
import type { BrowserServices } from '../browser-services';
import { PanelSection } from '../panel-controls';

export function CloudPanel({ services: { webApiService } }: { services: BrowserServices }) {
  const webApi = useStore(webApiService.state);
  return (
    <>
      <PanelSection title="Fake backend">
        <span>
          Sign-in code for any email: <code>{FAKE_SIGN_IN_CODE}</code>
        </span>
        {[...FAKE_VOUCHER_DAYS].map(([code, dayCount]) => (
          <span key={code}>
            Voucher for {dayCount} days: <code>{code}</code>
          </span>
        ))}
        <span>
          Used voucher: <code>{FAKE_USED_VOUCHER}</code>
        </span>
      </PanelSection>
      <PanelSection title="Fake Web API">
        <span>
          Any address, with the key <code>{FAKE_WEB_API_ENDPOINT.apiKey}</code>. Rows accepted:{' '}
          {webApi.acceptedRowCount}
        </span>
        <span>
          {FAKE_WEB_API_BEHAVIORS.map((behavior) => (
            <label key={behavior} style={{ marginRight: 12 }}>
              <input
                type="radio"
                checked={behavior === webApi.behavior}
                onChange={() => webApiService.state.setState({ behavior })}
              />{' '}
              {behavior}
            </label>
          ))}
        </span>
      </PanelSection>
    </>
  );
}
