export { Divider } from '@ui-kitten/components';
