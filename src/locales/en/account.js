export default {
  account: { signIn: 'Sign in', signUp: 'Sign up' },
  plans: { names: { free: 'Free', study: 'Study', premium: 'Premium' } },
};
