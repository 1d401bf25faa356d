export { StaffScreen as default } from "@/components/settings/staff-screen"
