export { MainLayout as default } from '../../features/navigation';

export const unstable_settings = { anchor: '(tabs)' };
