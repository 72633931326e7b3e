export { FreshCodeSheet } from './FreshCodeSheet';
export { ProfileFields } from './ProfileFields';
export { useUpdateProfile } from './queries';
export { useProfileForm } from './use-profile-form';
