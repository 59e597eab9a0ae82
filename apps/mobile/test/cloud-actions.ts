import { act } from '@testing-library/react-native';
import { FAKE_SIGN_IN_CODE } from '../../../dev/fakes/cloud/fake-account-service';
import { FAKE_WEB_API_ENDPOINT } from '../../../dev/fakes/cloud/fake-web-api';
import { fillFields, openTab, pressControl } from './user-actions';

export function setAirplaneMode(phone, isOffline: boolean) {
  return act(() => phone.services.conditions.setState({ isOffline }));
}

export async function signInByEmail(email = 'owner@example.com') {
  await fillFields({ 'Email address': email });
  await pressControl('Email me a code');
  await fillFields({ 'Code from the email': FAKE_SIGN_IN_CODE });
  await pressControl('Sign in');
}

export async function openCloudSync() {
  await openTab('More');
  await pressControl(/^Cloud sync/);
}

export async function turnOnCloudBackup() {
  await openCloudSync();
  await pressControl('Back up to the cloud', 'switch');
  await signInByEmail();
}

export async function turnOnWebApiSync(apiKey = FAKE_WEB_API_ENDPOINT.apiKey) {
  await openCloudSync();
  await pressControl(/^Web API sync/);
  await fillFields({ 'Server address': FAKE_WEB_API_ENDPOINT.url, 'API key': apiKey });
  await pressControl('Save');
}
