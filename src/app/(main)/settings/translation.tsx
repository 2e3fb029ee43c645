export { TranslationScreen as default } from '../../../screens/settings/translation-screen';
