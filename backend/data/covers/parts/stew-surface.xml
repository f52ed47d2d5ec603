<!-- Sauce and pieces within a radius of 118. -->
<g>
  <include part="liquid" main="{sauce}"/>
  <scatter of="dal" coverage=".35" coat="{sauce +16} 70" shadow="none" area="circle 0 0 114"/>
  <scatter shape="droplet" colour="{sauce -18}" count="14" shadow="none" area="circle 0 0 112"/>
</g>
