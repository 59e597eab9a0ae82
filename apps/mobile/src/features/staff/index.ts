export * from './new-staff-screen';
export * from './staff-list-screen';
export * from './staff-member-screen';
