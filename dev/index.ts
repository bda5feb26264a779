import {registerRootComponent} from 'expo';
import {DevRoot} from './DevRoot/DevRoot';

registerRootComponent(DevRoot);
