export { ReviewStep as default } from "@/components/new-order/review-step"
