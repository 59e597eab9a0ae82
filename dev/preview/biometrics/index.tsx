import { useStore } from 'zustand';
import type { BrowserServices } from '../browser-services';
import { PanelCheckbox, PanelSection } from '../panel-controls';

export function BiometricsPanel({ services: { biometrics } }: { services: BrowserServices }) {
  const sensor = useStore(biometrics.state);
  return (
    <PanelSection title="Fake fingerprint sensor">
      <PanelCheckbox
        label="A finger is enrolled"
        isChecked={sensor.isEnrolled}
        onChange={(isEnrolled) => biometrics.state.setState({ isEnrolled })}
      />
      <PanelCheckbox
        label="The finger matches"
        isChecked={sensor.isMatching}
        onChange={(isMatching) => biometrics.state.setState({ isMatching })}
      />
    </PanelSection>
  );
}
