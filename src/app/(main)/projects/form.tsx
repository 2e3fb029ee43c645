export { ProjectFormScreen as default } from '../../../screens/projects/project-form-screen';
