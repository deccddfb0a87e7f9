package main
import ("context";"fmt";"os";"path/filepath";"strings";"encoding/json";"bufio"
"dogear/server/internal/lexicon";"dogear/server/internal/studyengine";"dogear/server/internal/studyengine/aidterms";"dogear/server/internal/studyengine/builtinaid")
func main(){ d,err:=lexicon.LoadFromNodeModules(); if err!=nil{panic(err)}; f:=aidterms.NewFinder(d)
var docs [][]studyengine.Page
for _,g:=range []string{"business","cells","division","econ","heart"}{ var ps []studyengine.Page; fs,_:=filepath.Glob("/tmp/dogear/scratch/tutor/txt/"+g+"*"); for _,n:=range fs{b,_:=os.ReadFile(n); ps=append(ps,studyengine.Page{Text:string(b)})}; docs=append(docs,ps)}
fh,_:=os.Open("/work/shared/evaluation/study/qa.jsonl"); sc:=bufio.NewScanner(fh); sc.Buffer(nil,1<<22); for i:=0;sc.Scan();i++{ if i%37==3&&len(docs)<8{var q struct{Pages []string}; json.Unmarshal(sc.Bytes(),&q); var ps []studyengine.Page; for _,p:=range q.Pages{ps=append(ps,studyengine.Page{Text:p})}; docs=append(docs,ps)}}
for i,ps:=range docs{ t,l:=f.SuggestTerms(ps,""); fmt.Printf("\n## %s\n%q\n",strings.Join(t,"|"),l); if len(t)<2{continue}
for n:=2+i%3;n<=min(10,len(t));n+=30{a,_:=builtinaid.Drafter{}.DraftAid(context.Background(),studyengine.AidRequest{Type:"mnemonic",Pages:ps,Terms:t[:n],Variation:i*7+n}); fmt.Println("  M:",a.Body)}
ty:=[]studyengine.AidType{"story","association","palace","association"}[i%4]
a,_:=builtinaid.Drafter{}.DraftAid(context.Background(),studyengine.AidRequest{Type:ty,Pages:ps,Terms:t[len(t)/3:min(len(t)/3+7,len(t))],Variation:i+i/4}); fmt.Println(a.Body); for _,p:=range a.Pairs{fmt.Printf("  %s: %q // %.90s\n",p.Term,p.Cue,p.Meaning)}; for _,p:=range a.Loci{fmt.Printf("  %s: %q\n",p.Place,p.Item)}}}
