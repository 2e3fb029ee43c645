export { MainLayout as default } from '../../root/main-layout';
export { mainStackSettings as unstable_settings } from '../../root/stack-layout';
