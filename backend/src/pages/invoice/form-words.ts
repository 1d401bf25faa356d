import type { Wording } from "@chat-orders/common/words/language"

export const formWords = {
  formTitle: { en: "Tell us you have paid", th: "แจ้งโอนเงิน" },
  anotherSlip: { en: "Send another slip", th: "ส่งสลิปเพิ่ม" },
  lateSlip: { en: "Already paid? Send your slip", th: "โอนไปแล้ว? ส่งสลิปให้ร้าน" },
  slip: { en: "Slip (optional)", th: "สลิป (ไม่บังคับ)" },
  slipHint: {
    en: "JPEG or PNG, up to 5 MB",
    th: "ไฟล์ JPEG หรือ PNG ไม่เกิน 5 MB",
  },
  slipAgain: { en: "Please choose your slip again", th: "โปรดเลือกสลิปอีกครั้ง" },
  slipPreview: { en: "Your slip", th: "สลิปของคุณ" },
  removeSlip: { en: "Remove", th: "นำออก" },
  amount: { en: "Amount transferred", th: "ยอดที่โอน" },
  paidAt: { en: "Date and time of transfer", th: "วันและเวลาที่โอน" },
  note: { en: "Note to the shop (optional)", th: "ข้อความถึงร้าน (ไม่บังคับ)" },
  send: { en: "Send to the shop", th: "ส่งให้ร้านตรวจสอบ" },
  sending: { en: "Sending…", th: "กำลังส่ง…" },
  checkForm: {
    en: "Your notice is not sent yet. Check the marked field.",
    th: "ยังไม่ได้แจ้งโอน โปรดแก้ไขช่องที่มีข้อความสีแดง",
  },
  unsent: {
    en: "It could not be sent. Check your connection and try again.",
    th: "ส่งไม่สำเร็จ โปรดตรวจสอบอินเทอร์เน็ตแล้วลองอีกครั้ง",
  },

  noticeSaved: {
    en: "The shop has your transfer notice, so do not send it again.",
    th: "ร้านได้รับการแจ้งโอนแล้ว ไม่ต้องส่งซ้ำ",
  },
  detailsSaved: { en: "Your details are saved.", th: "บันทึกข้อมูลผู้รับแล้ว" },
  checkDetails: {
    en: "Your details are not saved yet. Check the marked field.",
    th: "ยังไม่ได้บันทึกข้อมูลผู้รับ โปรดแก้ไขช่องที่มีข้อความสีแดง",
  },

  askAddress: { en: "Where should it go?", th: "ให้จัดส่งที่ไหน" },
  askContact: { en: "Who is it for?", th: "ข้อมูลผู้รับสินค้า" },
  name: { en: "Full name", th: "ชื่อ-นามสกุล" },
  phone: { en: "Phone", th: "เบอร์โทร" },
  line1: { en: "House number and street", th: "บ้านเลขที่ หมู่ ซอย ถนน" },
  postcode: { en: "Postcode", th: "รหัสไปรษณีย์" },
  choosePlace: { en: "Choose your area", th: "เลือกพื้นที่ของคุณ" },
  subdistrict: { en: "Subdistrict", th: "ตำบล / แขวง" },
  district: { en: "District", th: "อำเภอ / เขต" },
  province: { en: "Province", th: "จังหวัด" },
  onlyOnce: {
    en: "Check these first. Afterwards only the shop can change them.",
    th: "โปรดตรวจสอบก่อนส่ง หากจะแก้ไขภายหลังต้องแจ้งร้าน",
  },
  saveDetails: { en: "Save details", th: "บันทึกข้อมูล" },
} satisfies Record<string, Wording>
