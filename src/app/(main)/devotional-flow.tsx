export { DevotionalFlowScreen as default } from '../../screens/devotional-flow/devotional-flow-screen';
