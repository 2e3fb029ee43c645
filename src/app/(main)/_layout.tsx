export { StackLayout as default, mainStackSettings as unstable_settings } from '../../root/stack-layout';
