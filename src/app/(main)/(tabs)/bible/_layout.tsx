export {
  StackLayout as default,
  bibleStackSettings as unstable_settings,
} from '../../../../root/stack-layout';
