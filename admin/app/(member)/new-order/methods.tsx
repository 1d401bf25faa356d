export { MethodsStep as default } from "@/components/new-order/methods-step"
