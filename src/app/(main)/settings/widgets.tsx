export { WidgetPreviewScreen as default } from '../../../screens/widgets/widget-preview-screen';
