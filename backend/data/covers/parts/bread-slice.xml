<!-- An oval slice, 190 by 124. -->
<g>
  <path d="M-94 14C-98 -44 -50 -62 0 -62S98 -44 94 14Q94 60 50 60H-50Q-94 60 -94 14" fill="#3a1d05" fill-opacity=".16" transform="translate(3 6)"/>
  <path d="M-94 14C-98 -44 -50 -62 0 -62S98 -44 94 14Q94 60 50 60H-50Q-94 60 -94 14" fill="{dough #a85f22 70}"/>
  <path d="M-86 13C-90 -38 -46 -54 0 -54S90 -38 86 13Q86 53 48 53H-48Q-86 53 -86 13" fill="{dough #eab765 25}"/>
  <scatter shape="sesame" colour="{dough -18}" count="26" scale="1.7" shadow="none" area="ellipse 0 2 84 52"/>
</g>
