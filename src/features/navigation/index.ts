export { MainLayout } from './MainLayout';
export { MoreScreen } from './MoreScreen';
export { RootLayout } from './RootLayout';
export { TabsLayout } from './TabsLayout';
