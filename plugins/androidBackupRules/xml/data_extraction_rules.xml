<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="file" path="SQLite" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="SQLite" />
    <include domain="file" path="receipts" />
    <include domain="file" path="archives" />
  </device-transfer>
</data-extraction-rules>
