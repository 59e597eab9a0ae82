export * from './shop-fields';
export * from './shop-form';
export * from './shop-profile-screen';
export * from './use-state-options';
