import {balanceRoutes} from './balanceRoutes.js';

export const routes = balanceRoutes;
