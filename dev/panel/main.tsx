import { mount } from 'dev/browser/mount';
import { Workbench } from './Workbench';

mount(<Workbench />);
