import { createNativeStackNavigator } from "@react-navigation/native-stack"

import type { RouteParameters } from "./routes"

export const Stack = createNativeStackNavigator<RouteParameters>()

export type AppStack = typeof Stack
