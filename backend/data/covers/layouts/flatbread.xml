<g>
  <include part="table"/>
  <include part="plate" main="{tint}"/>
  <repeat at="-22 -20 30; 14 12 -10">
    <path d="M-100 0C-104 -60 -50 -98 4 -96C64 -98 102 -52 100 2C102 60 52 98 -2 96C-60 98 -98 56 -100 0" fill="#3a1d05" fill-opacity=".18" transform="translate(3 4)"/>
    <path d="M-100 0C-104 -60 -50 -98 4 -96C64 -98 102 -52 100 2C102 60 52 98 -2 96C-60 98 -98 56 -100 0" fill="{dough batter 15}" stroke="{dough batter 15 -12}" stroke-width="4"/>
    <scatter shape="spot" colour="{dough #d08a35 70}" count="16" scale="2" shadow="none" area="circle 0 0 94"/>
    <scatter shape="spot" colour="#8f4c1c" count="22" scale=".8" shadow="none" area="circle 0 0 92"/>
  </repeat>
  <scatter if-food="zaatar" shape="crumb" colour="#6f7434" count="260" scale=".8" shadow="none" area="circle 14 12 78"/>
  <first>
    <g if-title="with .*(roti|rotla|kita)|bhakri|talkari" transform="translate(52 44) scale(.58)">
      <include part="bowl" vessel="#ffffff"/>
      <include part="stew-surface"/>
      <include part="stew-pieces"/>
    </g>
    <scatter if-title="tacos|doubles|sopes|picadas|tlacoyos|gorditas|arepas|musakhan|sfiha|coca" of="piece" form="cooked" coverage=".7" max-extent="14" area="circle 14 12 80"/>
    <scatter unless-title="paratha|thepla|filled|khachapuri|caco|soparnik|cheese pies" of="piece" form="cooked" coverage=".22" max-extent="12" area="circle 14 12 82"/>
  </first>
  <include part="garnish" transform="translate(14 12) scale(.85)"/>
  <include if-has="yogurt dark_sauce" part="dipping-sauce" transform="translate(112 96)"/>
</g>
