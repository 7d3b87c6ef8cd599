export * from './FirstSyncScreen';
export * from './SignInScreen';
export * from './WelcomeScreen';
