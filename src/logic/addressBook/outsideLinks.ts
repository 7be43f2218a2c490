export { keysToCall } from "@/logic/numbers/dialableNumber";
