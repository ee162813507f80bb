import { App } from '../../App';
import { mount } from './mount';
import { createBrowserServices } from './services';

mount(<App services={createBrowserServices()} />);
