import { ok, form } from "./support/server"
import { test } from "./support/test"
import { startOrder } from "./support/wizard"
test("search", async ({ page, shop }) => {
  test.setTimeout(300000)
  const A=["เสื้อยืด","กางเกง","หมวก","กระเป๋า","รองเท้า","Serum","Candle","Scarf","Jacket","Mug"], B=["linen","cotton","ลายช้าง","vintage","mini","pro","ออร์แกนิก"], C=["ดำ","ขาว","Red","Blue","Green"]
  const rows = Array.from({length:50000},(_, i)=>`S-${i},${A[i%10]} ${B[i%7]} ${Math.floor(i/5)},${C[i%5]},100,5`)
  await ok(shop.owner.post("/product-imports", form({ apply:"true", file: Buffer.from("sku,name,variant,price,stock\n"+rows.join("\n")) })))
  await startOrder(page, shop.email)
  await page.waitForTimeout(3000)
  const out=[]; const cdp = await page.context().newCDPSession(page); await cdp.send("Performance.enable",{timeDomain:"threadTicks"}); const cpu = async () => (await cdp.send("Performance.getMetrics")).metrics.find((m)=>m.name=="TaskDuration").value*1000
  for (const q of ["serum","หมวก","S-4999","candle pro","ช้าง","mug 77","jacket blue","s-123","กระเป๋า mini","scarf","กางเกง 9","zzzz","m","ดำ"]) {
    await page.evaluate((q) => { window.done = new Promise((res) => { let t0; addEventListener("input", () => { t0 = performance.now()
      const before = document.querySelector("[role=group]")?.ariaLabel
      const tick = () => { const g = document.querySelector("[role=group]"); const e = performance.getEntriesByType("resource").findLast((r)=>r.name.includes("/products?") && r.startTime>t0)
        if (e && g?.ariaLabel !== before && (!g ? document.body.innerText.includes("No product matches") : g.checkVisibility({opacityProperty:true}))) res([performance.now()-t0, e.startTime-t0, e.duration].map(Math.round)); else if (performance.now()-t0>3000) res([-1]); else requestAnimationFrame(tick) }; requestAnimationFrame(tick) }, {once:true,capture:true}) }) ; performance.clearResourceTimings()}, q)
    await page.getByRole("searchbox").selectText(); const c0 = await cpu(); await page.keyboard.insertText(q)
    out.push(q+" "+await page.evaluate(()=>window.done)+" cpu "+Math.round(await cpu()-c0)); await page.waitForTimeout(500)
  }
  console.log(out.join("\n"))
})
