<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12, allowBackup alone does not govern backups and transfers. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <!-- With no rules, a direct transfer to a new phone includes everything. -->
  <device-transfer />
</data-extraction-rules>
