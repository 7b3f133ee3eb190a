export * from './bankDetails';
export * from './profileForms';
export * from './updateProfile';
