import {registerRootComponent} from 'expo';
import {preventAutoHideAsync} from 'expo-splash-screen';
import {createElement} from 'react';
import {createDeviceDependencies} from '@/adapters/createDeviceDependencies';
import {Root} from '@/components/Root/Root';

const dependencies = createDeviceDependencies(process.env.EXPO_PUBLIC_API_URL);

void preventAutoHideAsync();
registerRootComponent(() => createElement(Root, {dependencies}));
