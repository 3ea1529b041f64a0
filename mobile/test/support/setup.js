import WebSocket from 'ws';
import { newPhone, phone } from '../fakes/phone';

global.WebSocket = WebSocket;
global.fakePhone = newPhone();

afterEach(() => expect(phone().crashes).toEqual([]));
