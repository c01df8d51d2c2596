<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. -->
<full-backup-content>
  <include domain="file" path="SQLite" />
  <include domain="file" path="receipts" requireFlags="deviceToDeviceTransfer" />
  <include domain="file" path="archives" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
